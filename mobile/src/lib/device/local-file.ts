/** A file on the device that the user picked. */
export interface LocalFile {
  uri: string;
  name: string;
  type: string;
}
