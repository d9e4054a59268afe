import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createRepository } from '../../storage/repository';
import type { Services } from '../types';
import { DatePicker } from './DatePicker';
import { pickFile } from './pickFile';
import { saveFile } from './saveFile';
import { shareFile } from './shareFile';
import { removeCopies } from './workingCopies';

export function createPhoneServices(): Services {
  return {
    repository: createRepository(createAsyncStorage('reelember')),
    files: { pick: pickFile, save: saveFile, share: shareFile, removeCopies },
    DatePicker,
    hasNativeDriver: true,
  };
}
