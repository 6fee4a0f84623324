import { AppError } from '@nextbell/contract';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { viewDocument } from '@react-native-documents/viewer';
import { FileSystem } from 'react-native-file-access';
import { generatePDF } from 'react-native-html-to-pdf';
import {
  A4_SIZE_POINTS,
  PDF_MIME_TYPE,
  type DocumentServices,
  type PdfService,
} from '../documents';
import { moveToTemporaryDirectory } from './temporaryFiles';

/** iOS only. Android takes its margins from the page's `@page` rule. */
const PAGE_PADDING_POINTS = 36;

function hasErrorCode(error: unknown, code: string): boolean {
  return isErrorWithCode(error) && error.code === code;
}

const pdf: PdfService = {
  async renderHtml(html) {
    const { base64, filePath } = await generatePDF({
      ...A4_SIZE_POINTS,
      html,
      base64: true,
      padding: PAGE_PADDING_POINTS,
      // The default page color on iOS is gray.
      bgColor: '#FFFFFF',
    });
    await FileSystem.unlink(filePath);
    if (!base64) throw new AppError('storage-failed', 'generatePDF returned no content');
    return base64;
  },

  async viewFile(uri, title) {
    try {
      await viewDocument({ uri, mimeType: PDF_MIME_TYPE, headerTitle: title });
      return 'opened';
    } catch (error) {
      if (hasErrorCode(error, errorCodes.UNABLE_TO_OPEN_FILE_TYPE)) return 'unavailable';
      throw error;
    }
  },

  async pickFile() {
    try {
      const [file] = await pick({ type: types.pdf });
      // Android returns a content URI whose read permission is temporary.
      const [copy] = await keepLocalCopy({
        files: [{ uri: file.uri, fileName: 'attachment.pdf' }],
        destination: 'cachesDirectory',
      });
      if (copy.status === 'error') throw new AppError('storage-failed', copy.copyError);
      const uri = await moveToTemporaryDirectory(copy.localUri, 'pdf');
      return { uri, name: file.name ?? '', byteCount: file.size };
    } catch (error) {
      if (hasErrorCode(error, errorCodes.OPERATION_CANCELED)) return 'cancelled';
      throw error;
    }
  },
};

export const documentServices: DocumentServices = { pdf };
