export * from './useQrCodeOutput.ios';
