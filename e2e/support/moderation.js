/** Chooses an action in the Roster Viewer's menu. */
export async function chooseViewerAction(device, actionName) {
    await device.getButton('Report or hide').click();
    await device.getButton(new RegExp(`^${actionName}`)).click();
}

/** Reports the roster in the viewer, without waiting for the server's answer. */
export async function sendReport(device) {
    await chooseViewerAction(device, 'Report roster');
    await device.page.getByRole('radio', {name: /^Spam/}).click();
    await device.getButton('Send report').click();
}
