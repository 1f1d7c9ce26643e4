// React Native provides these globals, and its TypeScript declarations lack them.
declare function requestIdleCallback(callback: () => void): number;
declare function cancelIdleCallback(handle: number): void;
