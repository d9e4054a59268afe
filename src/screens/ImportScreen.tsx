import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { NavBar } from '../components/NavBar';
import { Outcome } from '../components/Outcome';
import { ProgressBar } from '../components/ProgressBar';
import { Screen } from '../components/Screen';
import { DoneStep } from '../components/transfer/DoneStep';
import { ImportPreview } from '../components/transfer/ImportPreview';
import { ImportSources } from '../components/transfer/ImportSources';
import { Step } from '../components/transfer/Step';
import { useImportFlow } from '../components/transfer/useImportFlow';
import type { ImportSummary } from '../transfer/import/types';
import { formatWatches, plural } from '../utils/format';

const describe = ({
  titlesAdded,
  watchesAdded,
  titlesFilledIn,
}: ImportSummary) =>
  `Added ${plural(titlesAdded, 'title')} and ${formatWatches(watchesAdded)}${titlesFilledIn > 0 ? `, and filled in ${plural(titlesFilledIn, 'title')}` : ''}.`;

export function ImportScreen() {
  const { stage, chooseFile, cancel } = useImportFlow();
  const cancelButton = (
    <Button look="outline" label="Cancel" onPress={cancel} />
  );
  const chooseButton = (
    <Button
      icon="folder-open-outline"
      label="Choose a file"
      onPress={chooseFile}
    />
  );

  return (
    <Screen>
      <NavBar title="Import history" />
      {stage.name === 'choosing' && (
        <Step buttons={chooseButton}>
          <ImportSources />
        </Step>
      )}
      {stage.name === 'reading' && (
        <Step buttons={cancelButton}>
          <Card
            title="Reading the file"
            aside={`${Math.floor(stage.fraction * 100)}%`}
          >
            <ProgressBar label="Read so far" fraction={stage.fraction} />
          </Card>
        </Step>
      )}
      {stage.name === 'asking' && (
        <Step buttons={cancelButton}>
          <Card title={stage.question.prompt}>
            {stage.question.detail && (
              <AppText color="muted">{stage.question.detail}</AppText>
            )}
            {stage.question.options.map(({ value, label }) => (
              <Button
                key={value}
                look="neutral"
                label={label}
                onPress={() => stage.answer(value)}
              />
            ))}
          </Card>
        </Step>
      )}
      {stage.name === 'previewing' && (
        <ImportPreview
          summary={stage.summary}
          onConfirm={stage.confirm}
          onCancel={cancel}
        />
      )}
      {stage.name === 'imported' && (
        <DoneStep
          title="History imported"
          message={describe(stage.summary)}
          undo={stage.undo}
        />
      )}
      {stage.name === 'refused' && (
        <Step buttons={chooseButton}>
          <Outcome
            isFailure
            title="Nothing was imported"
            message={stage.message}
          />
        </Step>
      )}
    </Screen>
  );
}
