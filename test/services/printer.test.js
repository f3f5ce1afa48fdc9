// The real services run on the JavaScript of expo-print, expo-sharing and expo-file-system. Only the native calls are
// replaced, by functions that follow ExpoPrintWithPrinter.swift, PrintModule.kt and SharingModule.kt.
import { waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import printModule from 'expo-print/build/ExponentPrint';
import sharingModule from 'expo-sharing/build/SharingNativeModule';
import { createPrinter } from '../../src/services/printer';
import { createSharing } from '../../src/services/sharing';
import { createFakeServices } from '../fakes/fakeServices';
import { choosePageAction } from '../support/pageSteps';
import { readPdf } from '../support/readPdf';
import { pressControl, renderApp } from '../support/renderApp';
import { seedPage } from '../support/seedPage';

const nativePrint = jest.spyOn(printModule, 'print');
const nativeShare = jest.spyOn(sharingModule, 'shareAsync');
const BYTES = Uint8Array.of(1, 2, 3);

const getPrintedFile = (callIndex = 0) => new File(nativePrint.mock.calls[callIndex][0].uri);
const createNativeError = (code) => Object.assign(new Error(code), { code });

async function openPrintScreen() {
    const services = createFakeServices({ printer: createPrinter(), sharing: createSharing() });
    await seedPage(services, { title: 'Zoë #1' });
    await renderApp(services);
    await choosePageAction('Zoë #1', 'Print');
}

beforeEach(() => [nativePrint, nativeShare].forEach((nativeCall) => nativeCall.mockReset().mockResolvedValue(null)));

test('Print gives the system dialog only the URI of a readable PDF', async () => {
    await openPrintScreen();

    await pressControl('Print 1 sheet');

    await waitFor(() => expect(nativePrint).toHaveBeenCalledWith({ uri: expect.stringMatching(/^file:.*\.pdf$/) }));
    expect((await readPdf(await getPrintedFile().bytes())).sheetSizes).toEqual([[595, 842]]);
});

test('Save PDF gives the share sheet a readable PDF with its type', async () => {
    await openPrintScreen();

    await pressControl('Save PDF');

    await waitFor(() => expect(nativeShare).toHaveBeenCalled());
    const [uri, fileType] = nativeShare.mock.calls[0];
    expect(fileType).toEqual({ mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
    expect((await readPdf(await new File(uri).bytes())).sheetSizes).toEqual([[595, 842]]);
});

test('keeps the file after printAsync resolves, when Android reads it', async () => {
    await createPrinter().print('Job.pdf', BYTES);

    expect([...(await getPrintedFile().bytes())]).toEqual([1, 2, 3]);
});

test('replaces the file of an earlier job with the same name', async () => {
    await createPrinter().print('Job.pdf', BYTES);

    await createPrinter().print('Job.pdf', Uint8Array.of(4));

    expect([...(await getPrintedFile(1).bytes())]).toEqual([4]);
});

test('removes the file of the previous job', async () => {
    await createPrinter().print('First.pdf', BYTES);

    await createPrinter().print('Second.pdf', BYTES);

    expect(getPrintedFile(0).exists).toBe(false);
});

test('resolves when iOS reports a closed print dialog', async () => {
    nativePrint.mockRejectedValue(createNativeError('ERR_PRINT_INCOMPLETE'));

    await expect(createPrinter().print('Job.pdf', BYTES)).resolves.toBeUndefined();
});

test('rejects when iOS reports a failed job', async () => {
    nativePrint.mockRejectedValue(createNativeError('ERR_PRINTING_JOB_FAILED'));

    await expect(createPrinter().print('Job.pdf', BYTES)).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});
