export interface SfuClient {
  close: () => Promise<void>;
}
