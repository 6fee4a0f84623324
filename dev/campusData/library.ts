import { libraryData, type LibraryData } from '@nextbell/contract/campus/library';
import { SCHOOL_URL } from '../environment';

export const devLibraryData: LibraryData = {
  ...libraryData,
  catalogUrl: `${SCHOOL_URL}/pages/library`,
};
