import { libraryData, type LibraryData } from '@nextbell/contract/campus/library';

export const devLibraryData: LibraryData = { ...libraryData };
