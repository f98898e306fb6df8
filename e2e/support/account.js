export async function confirmAccountDeletion(device) {
    await device.openTab('Account');
    await device.getButton('Delete my account and data').click();
    await device.page.getByRole('textbox', {name: 'Type “DELETE” to confirm'}).fill('DELETE');
    await device.getButton('Delete everything').click();
}
