import axios, {AxiosError} from 'axios';
import type {Services} from '../../src/services';
import type {Device} from '../device';

/** Real requests and sockets, which airplane mode interrupts. */
export function createFakeNetwork(
  device: Device,
): Pick<Services, 'network' | 'httpAdapter' | 'openSocket'> {
  const sendRequest = axios.getAdapter('xhr');
  return {
    network: {
      subscribe(listener) {
        let isOnline = device.settings.isOnline;
        listener(isOnline);
        return device.subscribe('change', () => {
          if (isOnline !== device.settings.isOnline) {
            isOnline = device.settings.isOnline;
            listener(isOnline);
          }
        });
      },
    },
    httpAdapter: config =>
      device.settings.isOnline
        ? sendRequest(config)
        : Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK)),
    openSocket(url, token, handlers) {
      const socket = new WebSocket(url, token);
      socket.onopen = handlers.onOpen;
      socket.onmessage = event => handlers.onMessage(event.data);
      socket.onclose = event => handlers.onClose(event.code);
      return socket;
    },
  };
}
