/** Opens the browser's print dialog, which also offers "Save as PDF". */
export function createBrowserPrinter() {
    const frame = Object.assign(document.createElement('iframe'), { title: 'Print job', hidden: true });

    async function print({ html }) {
        await new Promise((resolve) => {
            frame.onload = resolve;
            frame.srcdoc = html;
            document.body.append(frame);
        });
        frame.contentWindow.print();
    }

    return { print, exportPdf: print };
}
