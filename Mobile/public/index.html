<!DOCTYPE html>
<html lang="%LANG_ISO_CODE%">
	<head>
		<meta charset="utf-8" />
		<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
		<meta name="color-scheme" content="light dark" />
		<!-- A browser's translator would send game text away. -->
		<meta name="google" content="notranslate" />
		<title>%WEB_TITLE%</title>
		<style>
			html, body, #root { height: 100%; }
			body { overflow: hidden; overscroll-behavior: none; }
			#root { display: flex; }
		</style>
	</head>
	<body>
		<noscript>Mud Client needs JavaScript.</noscript>
		<div id="root"></div>
	</body>
</html>
