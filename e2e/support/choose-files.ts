/** Taps `buttonName` and answers the file chooser. `files` maps names to text, lines or bytes. */
export async function chooseFiles(phone, buttonName, files) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap(buttonName);
  await (
    await chooser
  ).setFiles(
    Object.entries(files).map(([name, content]) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(Array.isArray(content) ? content.join('\n') : content),
    })),
  );
}
