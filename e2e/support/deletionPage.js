export function openDeletionPage(page, server) {
    return page.goto(`${server.url}/delete-account`);
}

export async function requestDeletionCode(page, email) {
    await page.getByLabel('Email').fill(email);
    await page.getByRole('button', {name: 'Send code'}).click();
}

export async function submitDeletion(page, code, confirmation = 'DELETE') {
    await page.getByLabel('6-digit code').fill(code);
    await page.getByLabel('Type “DELETE” to confirm').fill(confirmation);
    await page.getByRole('button', {name: 'Delete everything'}).click();
}
