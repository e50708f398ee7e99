"""The TapAboard server."""
