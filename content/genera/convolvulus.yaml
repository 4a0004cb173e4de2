scientific_name: Convolvulus
family: Convolvulaceae
common_names:
  de: Winden
  en: Bindweeds
intro:
  de: >-
    Rund zweihundert Arten wachsen vor allem in Trockengebieten, viele davon als nicht windende
    Zwergsträucher. In Mitteleuropa ist nur die Acker-Winde verbreitet. Ihre Triebspitzen kreisen
    von oben gesehen gegen den Uhrzeigersinn, bis sie Halt finden.
  en: >-
    About two hundred species grow chiefly in dry regions, many as dwarf shrubs that do not twine.
    Only Field Bindweed is widespread in Central Europe. Seen from above, its shoot tips circle
    anticlockwise until they find a support.
features:
  - organ: flower
    de: Vorblätter klein, vom Kelch entfernt
    en: Bracteoles small, set apart from the calyx
  - organ: flower
    de: Krone weit trichterig, mit zwei fädlichen Narben
    en: Corolla widely funnel-shaped, with two thread-like stigmas
