import {FakeAddressBook} from '../../../dev/device/fakeAddressBook';

export function createFakeImportServices() {
  return {
    addressBook: new FakeAddressBook(),
    authorizeInBrowser: jest.fn(
      async (_url: string): Promise<string | null> => 'afterword://oauth?state=state-1&code=code-1',
    ),
  };
}
