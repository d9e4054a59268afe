import { View } from 'react-native';
import { AppText } from '../components/AppText';
import { NavBar } from '../components/NavBar';
import { Screen } from '../components/Screen';
import { ScrollColumn } from '../components/ScrollColumn';
import licences from '../constants/licences.json';
import { joinFacts } from '../utils/format';

export function LicencesScreen() {
  return (
    <Screen>
      <NavBar title="Licences" />
      <ScrollColumn gap={16}>
        {licences.map(({ name, licence, copyright }) => (
          <View key={name} accessible>
            <AppText variant="name">{name}</AppText>
            <AppText variant="caption" color="muted">
              {joinFacts(licence, copyright)}
            </AppText>
          </View>
        ))}
      </ScrollColumn>
    </Screen>
  );
}
