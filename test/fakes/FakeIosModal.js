// Follows RCTModalHostViewComponentView.mm. The Jest preset's Modal shows any number of modals at once.
import { useLayoutEffect, useState } from 'react';
import { create } from 'zustand';

const usePresenter = create(() => ({ presentedController: null }));

/** The orientation of the interface on an iPhone that is held in `deviceOrientation`. */
export function getInterfaceOrientation(deviceOrientation) {
    const { supportedOrientations } = usePresenter.getState().presentedController;
    return supportedOrientations.includes(deviceOrientation) ? deviceOrientation : 'portrait';
}

/** UIKit refuses a modal while another is presented, and React Native does not try again. */
export default function FakeIosModal({ children, supportedOrientations = ['portrait'] }) {
    const [controller] = useState({ supportedOrientations });
    const isPresented = usePresenter(({ presentedController }) => presentedController === controller);

    useLayoutEffect(() => {
        if (usePresenter.getState().presentedController) {
            return undefined;
        }
        usePresenter.setState({ presentedController: controller });
        return () => usePresenter.setState({ presentedController: null });
    }, [controller]);

    return isPresented ? children : null;
}
