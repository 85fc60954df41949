/** The browser's file chooser. It gives no files when it is cancelled. */
export const chooseFiles = (
  attributes: { accept?: string; capture?: string; multiple?: '' } = {},
) =>
  new Promise<File[]>((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
    for (const [name, value] of Object.entries(attributes)) input.setAttribute(name, value);
    input.onchange = input.oncancel = () => {
      resolve([...(input.files ?? [])]);
      input.remove();
    };
    // Safari sends no events to an input that is outside the page.
    document.body.append(input);
    input.click();
  });
