import { utimes, writeFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { parseTaipeiTime } from '../../support/time';

/** Data Structures, which meets on Tuesdays from 10:10 to 12:00. */
export const FOLDER_PATH = 'notes/folder?id=115-1:0101';
const BOARD_COLORS = ['#24493d', '#27364f', '#3b3f45', '#1f5257'];

/** Runs in the page: draws a binary tree on a board, and returns it as a base64 JPEG. */
function drawBoard({ color, caption }) {
  const canvas = Object.assign(document.createElement('canvas'), { width: 800, height: 600 });
  const context = canvas.getContext('2d');
  context.fillStyle = color;
  context.fillRect(0, 0, canvas.width, canvas.height);
  Object.assign(context, {
    fillStyle: '#eee',
    strokeStyle: '#eee',
    lineWidth: 6,
    font: '44px serif',
  });
  context.fillText(caption, 160, 110);
  context.stroke(
    new Path2D('M220 480 300 340 400 200 500 340 580 480M300 340 360 480M500 340 440 480'),
  );
  return canvas.toDataURL('image/jpeg').split(',')[1];
}

/** Writes one JPEG per time (`YYYY-MM-DD HH:mm`), modified at that time, and returns the paths. */
async function createPhotoFiles(page, times) {
  const paths = [];
  for (const [index, time] of times.entries()) {
    const path = test.info().outputPath(`photo-${index}.jpg`);
    const color = BOARD_COLORS[index % BOARD_COLORS.length];
    await writeFile(path, await page.evaluate(drawBoard, { color, caption: time }), 'base64');
    await utimes(path, new Date(), new Date(parseTaipeiTime(time)));
    paths.push(path);
  }
  return paths;
}

async function chooseFiles(page, buttonName, paths) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await fileChooser).setFiles(paths);
}

export async function takePhoto(page, buttonName = /Take photo|拍照/) {
  await chooseFiles(page, buttonName, await createPhotoFiles(page, ['2026-10-20 10:30']));
}

export async function searchLibrary(page, takenTimes) {
  await chooseFiles(
    page,
    /Search my photos|搜尋我的照片/,
    await createPhotoFiles(page, takenTimes),
  );
}

export function getNoteInput(page) {
  return page.getByRole('textbox', { name: /^(Note|筆記)$/ });
}

export async function waitForSavedNote(page) {
  await expect(page.getByText(/^(Saved|已儲存)$/)).toBeVisible();
}

/** Writes a note and returns to the current screen. */
export async function addNote(page, body, { items = [], buttonName = /New note|新增筆記/ } = {}) {
  await page.getByRole('button', { name: buttonName }).click();
  await getNoteInput(page).fill(body);
  for (const text of items) {
    await page.getByRole('button', { name: /Add item|新增項目/ }).click();
    await page.getByRole('textbox').last().fill(text);
  }
  await page.getByRole('button', { name: /^(Back|返回)$/ }).click();
  await expect(getNoteInput(page)).toBeHidden();
}
