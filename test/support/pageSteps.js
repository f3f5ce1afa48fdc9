import { screen, waitFor } from '@testing-library/react-native';
import { ActionSheetIOS } from 'react-native';
import { pressControl } from './renderApp';

/** Answers the next action sheets with `labels`, in order. */
function answerActionSheets(labels) {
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

/** On Print, starts the job and returns the document that reaches the printer. */
export async function printJob({ printer }) {
    await pressControl(/^Print \d+ sheet/);
    await waitFor(() => expect(printer.print).toHaveBeenCalledTimes(1));
    return printer.print.mock.calls[0][0];
}

export function countSheets({ html }) {
    return html.match(/<section>/g).length;
}
