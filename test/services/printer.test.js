import { printAsync, printToFileAsync } from 'expo-print';
import { createPrinter } from '../../src/services/printer';

jest.mock('expo-print', () => ({
    printAsync: jest.fn(),
    printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/job.pdf' })),
}));

const DOCUMENT = { html: '<section></section>', width: 595, height: 842 };
const printer = createPrinter({});

test('prints the PDF that it rendered at the paper size', async () => {
    await printer.print(DOCUMENT);

    expect(printToFileAsync).toHaveBeenCalledWith(DOCUMENT);
    expect(printAsync).toHaveBeenCalledWith({ uri: 'file:///cache/job.pdf' });
});

test('resolves when iOS reports a closed print dialog', async () => {
    printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });

    await expect(printer.print(DOCUMENT)).resolves.toBeUndefined();
});

test('rejects when the print job fails', async () => {
    printAsync.mockRejectedValueOnce({ code: 'ERR_PRINTING_JOB_FAILED' });

    await expect(printer.print(DOCUMENT)).rejects.toEqual({ code: 'ERR_PRINTING_JOB_FAILED' });
});
