/** Creates a widgets service that draws nothing and keeps the last snapshot in memory. */
export function createFakeWidgets() {
  const widgets = {
    snapshot: null,
    async writeSnapshot(snapshot) {
      widgets.snapshot = snapshot;
    },
  };
  return widgets;
}
