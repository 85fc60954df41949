export const withUndo = (changes) => ({
  ...changes,
  ...Object.fromEntries(
    Object.entries(changes).map(([name, make]) => [
      `Undo of ${name}`,
      (app) => app.dispatch(make(app)),
    ]),
  ),
});
