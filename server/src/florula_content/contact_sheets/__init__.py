"""Sheets of labelled images, for reviewing drawings, the library and downloads."""
