export function getApiUrl() {
    return 'http://localhost:3000';
}
