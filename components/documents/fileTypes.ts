import type { IconName } from '@/components/ui';

export function isImageType(mimeType: string): boolean {
  return mimeType.startsWith('image/');
}

export function getFileIcon(mimeType: string): IconName {
  return isImageType(mimeType) ? 'image' : 'file-text';
}

/** Returns "PDF", "JPEG" or "PNG". */
export function getFileTypeName(mimeType: string): string {
  return mimeType.replace(/^.*\//, '').toUpperCase();
}
