// Runs before the first paint, so that a chosen theme never flashes another.
const page = localStorage.getItem("page-colour");
if (page) document.documentElement.style.background = page;
