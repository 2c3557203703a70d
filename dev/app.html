<!doctype html>
<html lang="en-GB">
    <head>
        <meta charset="utf-8" />
        <title>Sidelong</title>
        <link rel="stylesheet" href="./styles/activity.css" />
    </head>
    <body>
        <div id="root"></div>
        <script type="module" src="./main.tsx"></script>
    </body>
</html>
