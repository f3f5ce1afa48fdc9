import { Directory, File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { EXPORT_DIRECTORY } from './fileCache';

// iOS rejects with this code when the user closes the print dialog; Android resolves.
const CANCELLED_ERROR_CODE = 'ERR_PRINT_INCOMPLETE';

// Android reads the file after printAsync has resolved, so a job's file stays until the next job.
function writeJobFile(fileName, bytes) {
    const directory = new Directory(Paths.cache, EXPORT_DIRECTORY, 'print');
    if (directory.exists) {
        directory.delete();
    }
    const file = new File(directory, fileName);
    file.create({ intermediates: true });
    file.write(bytes);
    return file;
}

export function createPrinter() {
    return {
        /** Opens the system print dialog for the PDF in `bytes`. */
        async print(fileName, bytes) {
            try {
                await printAsync({ uri: writeJobFile(fileName, bytes).uri });
            } catch (error) {
                if (error.code !== CANCELLED_ERROR_CODE) {
                    throw error;
                }
            }
        },
    };
}
