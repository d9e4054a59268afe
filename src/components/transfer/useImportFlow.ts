import { useEffect, useRef, useState } from 'react';
import type { PickedFile } from '../../services/types';
import { useApp } from '../../store/AppProvider';
import { attempt, OPEN_FAILED } from '../../store/feedback';
import type { Undo } from '../../store/libraryStore';
import type {
  ImportAnswers,
  ImportQuestion,
  ImportSummary,
} from '../../transfer/import/types';
import { nextFrame } from '../../utils/nextFrame';
import { explain } from '../../utils/ViewerError';

type Stage =
  | { name: 'choosing' }
  | { name: 'reading'; fraction: number }
  | {
      name: 'asking';
      question: ImportQuestion;
      answer: (value: string) => void;
    }
  | { name: 'previewing'; summary: ImportSummary; confirm: () => Promise<void> }
  | { name: 'imported'; summary: ImportSummary; undo: Undo }
  | { name: 'refused'; message: string };

/** Leads from choosing a file, through its questions and the preview, to the write. */
export function useImportFlow() {
  const { actions, services } = useApp();
  const [stage, setStage] = useState<Stage>({ name: 'choosing' });
  const reading = useRef<AbortController>(undefined);
  useEffect(() => () => reading.current?.abort(), []);

  async function read(file: PickedFile, answers: ImportAnswers) {
    reading.current?.abort();
    reading.current = new AbortController();
    const { signal } = reading.current;
    const show = (next: Stage) => signal.aborted || setStage(next);

    async function onProgress(fraction: number) {
      show({ name: 'reading', fraction });
      await nextFrame();
      if (signal.aborted) {
        throw new Error('The import was cancelled.');
      }
    }

    try {
      await onProgress(0);
      const outcome = await actions.previewImport(file, {
        answers,
        onProgress,
      });
      if ('question' in outcome) {
        const { question } = outcome;
        show({
          name: 'asking',
          question,
          answer: value => read(file, { ...answers, [question.id]: value }),
        });
      } else {
        const { summary, write } = outcome;
        const confirm = async () =>
          setStage({ name: 'imported', summary, undo: await write() });
        show({
          name: 'previewing',
          summary,
          confirm,
        });
      }
    } catch (error) {
      show({ name: 'refused', message: explain(error, OPEN_FAILED) });
    }
  }

  const chooseFile = () =>
    attempt(async () => {
      const file = await services.files.pick();
      return file && read(file, {});
    }, OPEN_FAILED);

  function cancel() {
    reading.current?.abort();
    setStage({ name: 'choosing' });
  }

  return { stage, chooseFile, cancel };
}
