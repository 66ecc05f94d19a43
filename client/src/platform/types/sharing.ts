export interface SharingPlatform {
  shareLink(link: { title: string; url: string }): Promise<'shared' | 'copied'>;
  saveFile(file: { name: string; contentType: string; text: string }): Promise<void>;
}
