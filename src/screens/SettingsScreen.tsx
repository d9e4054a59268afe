import { version } from '../../package.json';
import { NavBar } from '../components/NavBar';
import { Screen } from '../components/Screen';
import { ScrollColumn } from '../components/ScrollColumn';
import { DataSection } from '../components/settings/DataSection';
import { GoalSetting } from '../components/settings/GoalSetting';
import { SettingsRow } from '../components/settings/SettingsRow';
import { SettingsSection } from '../components/settings/SettingsSection';
import { DAILY_GOAL_RANGE, YEARLY_GOAL_RANGE } from '../constants/limits';
import type { ScreenProps } from '../navigation/types';

const ABOUT = `Reelember ${version} works fully offline. It has no account, no ads and no analytics, and what you write leaves this phone only in files that you save yourself.`;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  return (
    <Screen>
      <NavBar title="Settings" />
      <ScrollColumn gap={24}>
        <SettingsSection
          title="Goals"
          intro="Set a goal to 0 to hide its ring."
        >
          <GoalSetting
            goal="dailyGoalMin"
            label="Daily minutes goal"
            range={DAILY_GOAL_RANGE}
          />
          <GoalSetting
            goal="yearlyGoalTitles"
            label="Yearly titles goal"
            range={YEARLY_GOAL_RANGE}
          />
        </SettingsSection>
        <DataSection />
        <SettingsSection title="About" intro={ABOUT}>
          <SettingsRow
            icon="license"
            label="Licences"
            detail="The open-source work that Reelember is built on"
            onPress={() => navigation.navigate('Licences')}
          />
        </SettingsSection>
      </ScrollColumn>
    </Screen>
  );
}
