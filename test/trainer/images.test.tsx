import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { PackImage } from '~/components/images/PackImage';
import { PhotoGallery } from '~/components/images/PhotoGallery';

import { press } from '../launchApp';
import {
  answerWithFirstOption,
  findSpecies,
  pickOption,
  readTable,
  startListSession,
} from '../trainerActions';

const getGallery = () => screen.UNSAFE_getByType(PhotoGallery);
const getShownImage = () => getGallery().findAllByType(Image)[0];
const failShownImage = () => fireEvent(getShownImage(), 'error', { error: 'decoding failed' });

it('never keeps the previous plant while the next image loads', async () => {
  await startListSession(['Bellis perennis', 'Abies alba']);
  const previousFile = getGallery().findAllByType(PackImage)[0].props.file;

  await answerWithFirstOption(1);

  const files = getGallery()
    .findAllByType(PackImage)
    .map(({ props }) => props.file);
  expect(files).not.toContain(previousFile);
});

it('preloads the image of the next question', async () => {
  const prefetch = jest.spyOn(Image, 'prefetch').mockClear();
  await startListSession(['Bellis perennis', 'Abies alba']);
  const [prefetchedUri] = prefetch.mock.calls[0];

  await answerWithFirstOption(1);

  expect(getShownImage().props.source.uri).toBe(prefetchedUri);
});

it('replaces a failed image with another of the species, at no cost', async () => {
  const device = await startListSession(['Bellis perennis']);
  const failedImage = getGallery().props.images[0];

  failShownImage();

  const { id } = await findSpecies('Bellis perennis');
  expect(getGallery().props.images[0].id).not.toBe(failedImage.id);
  expect(getGallery().props.images[0].speciesId).toBe(id);
  expect(await readTable(device, 'progress')).toEqual([]);
});

it('lets the learner skip a question whose images all failed', async () => {
  const device = await startListSession(['Bellis perennis']);
  while (screen.UNSAFE_queryByType(PhotoGallery)) failShownImage();

  await press('Skip this question');

  expect(screen.getByLabelText('Question 1 of 9')).toBeOnTheScreen();
  expect(await readTable(device, 'progress')).toEqual([]);
});

it('stores the image that was shown', async () => {
  const device = await startListSession(['Bellis perennis']);
  const [shownImage] = getGallery().props.images;

  await pickOption('Bellis perennis');

  expect(await readTable(device, 'attempt')).toMatchObject([{ image_id: shownImage.id }]);
});

it('shows no caption in the zoom before the answer', async () => {
  await startListSession(['Bellis perennis']);

  await press('Enlarge image');

  expect(screen.getByTestId('image-viewer')).toHaveTextContent(/^\W*Schematic$/);
});
