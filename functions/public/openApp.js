// The code is in the URL fragment, which reaches neither the server nor its logs.
function showCode() {
    const code = new URLSearchParams(location.hash.slice(1)).get('code') ?? '';
    const isValid = /^[A-Z\d]{4}-[A-Z\d]{4}$/.test(code);

    document.getElementById('valid-link').hidden = !isValid;
    document.getElementById('invalid-link').hidden = isValid;
    if (isValid) {
        document.getElementById('code').textContent = code;
        document.getElementById('open-app').href = `linnet://sign-in?code=${code}`;
    }
}

showCode();
window.addEventListener('hashchange', showCode);
