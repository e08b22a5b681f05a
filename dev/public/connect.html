<!doctype html>
<html lang="en">
  <title>Findline</title>
  <p>Returning to Findline…</p>
  <script>
    new BroadcastChannel('findline-connect').postMessage(location.href);
  </script>
</html>
