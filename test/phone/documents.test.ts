import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { FileSystem } from 'react-native-file-access';
import { documentServices } from '@/device/native/documents';

const { pdf } = documentServices;

test('a picked PDF is moved to the directory that sign-out erases', async () => {
  pick.mockResolvedValue([{ uri: 'content://note', name: 'note.pdf', size: 8 }]);
  keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: 'file:///cache/copy.pdf' }]);
  FileSystem.exists.mockResolvedValue(true);

  const { uri } = await pdf.pickFile();

  expect(uri).toMatch('file:///cache/temporary/');
  expect(FileSystem.mv).toHaveBeenLastCalledWith(
    'file:///cache/copy.pdf',
    uri.replace('file://', ''),
  );
});

test('closing the picker is a result, not an error', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await pdf.pickFile()).toBe('cancelled');
});
