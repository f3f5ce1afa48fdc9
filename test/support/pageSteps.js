import { screen, waitFor } from '@testing-library/react-native';
import { ActionSheetIOS } from 'react-native';
import { readPdf } from './readPdf';
import { pressControl } from './renderApp';

/** Answers the next action sheets with `labels`, in order. */
export function answerActionSheets(labels) {
    const remainingLabels = [...labels];
    jest.spyOn(ActionSheetIOS, 'showActionSheetWithOptions').mockImplementation(({ options }, onSelect) =>
        onSelect(options.indexOf(remainingLabels.shift())),
    );
}

/** On Home, opens the actions of the page named `title` and chooses `labels` in order. */
export async function choosePageAction(title, ...labels) {
    answerActionSheets(labels);
    await pressControl(`Actions for ${title}`);
}

/** The titles of all items of the visible grid, including rows that are not mounted. */
export function getGridTitles() {
    return screen.getByTestId('page-grid').props.data.map(({ title }) => title);
}

/** Waits for the one file that reaches the mock `sendFile(fileName, bytes)`. */
export async function waitForFile(sendFile) {
    await waitFor(() => expect(sendFile).toHaveBeenCalledTimes(1));
    const [fileName, bytes] = sendFile.mock.calls[0];
    return { fileName, bytes };
}

/** On Print, starts the job and opens the PDF that reaches the printer. */
export async function printJob({ printer }) {
    await pressControl(/^Print \d+ sheet/);
    return readPdf((await waitForFile(printer.print)).bytes);
}
