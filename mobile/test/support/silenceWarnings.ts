/** For a `describe` block whose failures the app logs on purpose. */
export function silenceWarnings() {
  let warnSpy: jest.SpyInstance;
  beforeEach(() => {
    warnSpy = jest.spyOn(console, 'warn').mockImplementation();
  });
  afterEach(() => warnSpy.mockRestore());
}
