/** Mocks `console.warn` in the enclosing file or `describe` block, whose tests make the app log an error. */
export function silenceWarnings() {
  let warnSpy: jest.SpyInstance;
  beforeEach(() => {
    warnSpy = jest.spyOn(console, 'warn').mockImplementation();
  });
  afterEach(() => warnSpy.mockRestore());
}
