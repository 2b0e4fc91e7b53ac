import type {ImportDeviceServices} from '../../../app/device/importServices';

function authorizeInBrowser(url: string): Promise<string> {
  const popup = window.open(url, 'authorization', 'popup,width=420,height=560');
  return new Promise(resolve => {
    window.addEventListener('message', function receiveLink({source, data}) {
      if (popup && source === popup) {
        window.removeEventListener('message', receiveLink);
        popup.close();
        resolve(data);
      }
    });
  });
}

export function createImportServices(): ImportDeviceServices {
  return {authorizeInBrowser};
}
