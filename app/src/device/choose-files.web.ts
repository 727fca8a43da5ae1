/** Opens the browser's file chooser, and gives no files if it is dismissed. */
export function chooseFiles(options: { accept: string; multiple: boolean }): Promise<File[]> {
  const input = Object.assign(document.createElement("input"), options, {
    type: "file",
    hidden: true,
  });
  // Safari reports nothing from an input that is not in the page.
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = (): void => {
      resolve([...(input.files ?? [])]);
      input.remove();
    };
    input.click();
  });
}
