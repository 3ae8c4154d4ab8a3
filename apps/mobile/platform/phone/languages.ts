import { File, Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import type { Languages } from '../../src/services/services';

function choiceFile(): File {
  return new File(Paths.document, 'language.txt');
}

export const phoneLanguages: Languages = {
  preferred: () => {
    const file = choiceFile();
    const chosen = file.exists ? [file.textSync()] : [];
    return [...chosen, ...getLocales().map((locale) => locale.languageTag)];
  },
  remember: (tag) => {
    const file = choiceFile();
    file.create({ overwrite: true });
    file.write(tag);
  },
};
