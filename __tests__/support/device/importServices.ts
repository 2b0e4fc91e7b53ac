export function createFakeImportServices() {
  return {
    authorizeInBrowser: jest.fn(
      async (_url: string): Promise<string | null> => 'afterword://oauth?state=state-1&code=code-1',
    ),
  };
}
