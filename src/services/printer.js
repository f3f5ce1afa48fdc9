import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

// iOS rejects with this code when the user closes the print dialog; Android resolves.
const CANCELLED_ERROR_CODE = 'ERR_PRINT_INCOMPLETE';

/** A `document` is `{ html, width, height }`, with the paper size in points. */
export function createPrinter({ sharing }) {
    return {
        async print(document) {
            const { uri } = await printToFileAsync(document);
            try {
                await printAsync({ uri });
            } catch (error) {
                if (error.code !== CANCELLED_ERROR_CODE) {
                    throw error;
                }
            }
        },

        async exportPdf(document, fileName) {
            const file = new File((await printToFileAsync(document)).uri);
            const bytes = await file.bytes();
            file.delete();
            await sharing.shareFile(fileName, bytes);
        },
    };
}
