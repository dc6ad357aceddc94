<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Peaberry preview</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        display: flex;
        flex-wrap: wrap;
        gap: 48px;
        align-items: center;
        justify-content: center;
        min-height: 100vh;
        margin: 0;
        background: #2b1b15;
        color: #fbf6ee;
        font: 14px/1.5 system-ui;
      }
      iframe {
        width: 390px;
        height: min(844px, 100vh - 72px);
        border: solid #0d0806;
        border-width: 24px 10px;
        border-radius: 44px;
      }
      form {
        display: grid;
        gap: 16px;
        width: 260px;
      }
      label {
        display: grid;
        gap: 4px;
      }
      h1,
      p {
        margin: 0;
      }
      input,
      select {
        min-height: 32px;
        font: inherit;
      }
    </style>
  </head>
  <body>
    <iframe src="/app.html" title="Peaberry"></iframe>
    <form>
      <h1>Simulated phone</h1>
      <label
        >Camera permission
        <select name="cameraPermission">
          <option value="undetermined">Not asked yet</option>
          <option value="granted">Granted</option>
          <option value="denied">Denied</option>
        </select>
      </label>
      <label
        >Bag in front of the camera
        <select name="cameraImageUri">
          <option value="/bags/gatomboya.jpg">Gatomboya AA</option>
          <option value="/bags/la-esperanza.jpg">La Esperanza</option>
          <option value="/bags/kibira-hill.jpg">Kibira Hill</option>
        </select>
      </label>
      <label
        >Or a photo of your own <input name="cameraImageUri" type="file" accept="image/*"
      /></label>
      <label>Barcode in view <input name="cameraBarcode" inputmode="numeric" /></label>
      <label
        >Airplane mode
        <select name="airplaneMode">
          <option value="off">Off</option>
          <option value="on">On</option>
        </select></label
      >
      <p>The terminal lists the test logins and prints one-time codes.</p>
    </form>
    <script>
      const form = document.querySelector('form');

      function showSettings() {
        form.cameraPermission.value =
          localStorage.getItem('device.cameraPermission') ?? 'undetermined';
        form.airplaneMode.value = localStorage.getItem('device.airplaneMode') ?? 'off';
        form.cameraBarcode.value = localStorage.getItem('device.cameraBarcode');
      }

      // The object URL of a chosen photo does not survive a reload.
      localStorage.removeItem('device.cameraImageUri');
      showSettings();
      window.addEventListener('storage', showSettings);
      form.addEventListener('submit', event => event.preventDefault());
      form.addEventListener('change', ({ target }) => {
        const file = target.files?.[0];
        localStorage.setItem(
          `device.${target.name}`,
          file ? URL.createObjectURL(file) : target.value,
        );
      });
    </script>
  </body>
</html>
