import type {Services} from '../types';

export const openSocket: Services['openSocket'] = (url, token, handlers) => {
  const socket = new WebSocket(url, null, {headers: {Authorization: `Bearer ${token}`}});
  socket.onopen = () => handlers.onOpen();
  socket.onmessage = ({data}) => handlers.onMessage(data);
  // React Native follows every `error` event with a `close` event.
  socket.onclose = ({code}) => handlers.onClose(code);
  return socket;
};
