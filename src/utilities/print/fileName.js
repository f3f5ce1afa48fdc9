// Characters that a file system or a file URI gives a meaning to.
const RESERVED_CHARACTERS = /[\p{Cc}\\/:*?"<>|#%[\]{}^`]/gu;

/** A file name made of the readable part of `title`. */
export function getFileName(title, extension) {
    const baseName = title
        .normalize('NFC')
        .replace(RESERVED_CHARACTERS, ' ')
        .replace(/\s+/g, ' ')
        .replace(/^[. ]+|[. ]+$/g, '');
    return `${baseName || 'Coloring page'}.${extension}`;
}
