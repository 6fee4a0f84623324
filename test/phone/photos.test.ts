import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import ImageEditor from '@react-native-community/image-editor';
import { Image } from 'react-native';
import { FileSystem } from 'react-native-file-access';
import { launchCamera } from 'react-native-image-picker';
import { request, RESULTS } from 'react-native-permissions';
import { photos } from '@/device/native/photos';

jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: { getPhotos: jest.fn() },
}));

function createLibraryPage(id, timestamp, endCursor) {
  return {
    edges: [{ node: { id, timestamp, image: { uri: `ph://${id}` } } }],
    page_info: { has_next_page: endCursor !== undefined, end_cursor: endCursor },
  };
}

describe('a camera photo', () => {
  beforeEach(() => {
    launchCamera.mockResolvedValue({ assets: [{ uri: 'file:///photo.heic' }] });
    jest.spyOn(Image, 'getSize').mockResolvedValue({ width: 3000, height: 4000 });
    ImageEditor.cropImage.mockImplementation(async (_, { format, displaySize }) => ({
      uri: `file:///scaled.${format}`,
      ...displaySize,
    }));
    FileSystem.exists.mockResolvedValue(true);
  });

  test('is scaled to the size limit', async () => {
    expect(await photos.takePhoto(1000)).toMatchObject({ width: 750, height: 1000 });
  });

  test('is a JPEG in the directory that sign-out erases', async () => {
    const { uri } = await photos.takePhoto(1000);

    expect(uri).toMatch('file:///cache/temporary/');
    expect(FileSystem.mv).toHaveBeenLastCalledWith(
      'file:///scaled.jpeg',
      uri.replace('file://', ''),
    );
  });

  test('leaves no full-size copy', async () => {
    await photos.takePhoto(1000);

    expect(FileSystem.unlink).toHaveBeenLastCalledWith('file:///photo.heic');
  });
});

test('a blocked camera permission is a result, not an error', async () => {
  request.mockResolvedValueOnce(RESULTS.BLOCKED);

  expect(await photos.takePhoto(1000)).toBe('denied');
});

test('the library listing includes every page, with times in milliseconds', async () => {
  CameraRoll.getPhotos.mockImplementation(async ({ after }) =>
    after === 'cursor' ? createLibraryPage('second', 2.5) : createLibraryPage('first', 1, 'cursor'),
  );

  const listing = await photos.listLibraryPhotos({ start: 1000, end: 3000 });

  expect(listing.photos.map(photo => photo.takenAt)).toEqual([1000, 2500]);
});
