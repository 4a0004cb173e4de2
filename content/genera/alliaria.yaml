scientific_name: Alliaria
family: Brassicaceae
common_names:
  de: Knoblauchsrauke
  en: Garlic mustards
intro:
  de: >-
    Die sehr kleine eurasische Gattung ist bei uns mit einer häufigen Saumpflanze vertreten. Ihr
    Name leitet sich von Allium ab, mit dem sie nur den Geruch gemeinsam hat.
  en: >-
    This very small Eurasian genus is represented here by one common hedgerow plant. Its name
    derives from Allium, with which it has nothing in common but the smell.
features:
  - organ: leaf
    de: Blätter ungeteilt, herzförmig, gestielt, mit Knoblauchgeruch
    en: Leaves undivided, heart-shaped, stalked, garlic-scented
  - organ: fruit
    de: Vierkantige Schote auf dickem Stiel
    en: Four-angled pod on a thick stalk
