/** Types 微積分 as a Zhuyin keyboard does, calling `onStep` while the composition is open. */
export async function composeWithZhuyin(page, onStep) {
  const session = await page.context().newCDPSession(page);
  for (const text of ['ㄨㄟ', '微ㄐㄧ', '微積ㄈㄣ']) {
    await session.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
    await onStep?.();
  }
  await session.send('Input.insertText', { text: '微積分' });
}
