<!doctype html>
<html lang="en-GB">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Sidelong simulator</title>
        <link rel="icon" href="./ui/mark.svg" />
    </head>
    <body>
        <div id="root"></div>
        <script type="module" src="./page/index.tsx"></script>
    </body>
</html>
