id: 264
scientific_name: Equisetum hyemale
author: L.
synonyms: []
common_names:
  de: Winter-Schachtelhalm
  de_ch: Winter-Schachtelhalm
  en: Rough Horsetail
levels: [L1, L2, L3]
height_cm: [30, 130]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Kann bei Pferden und Rindern Vergiftungen auslösen.
  en: Can cause poisoning in horses and cattle.
key_features:
  - organ: stem
    de: Stängel astlos, dunkelgrün, sehr rau, wintergrün
    en: Stem unbranched, dark green, very rough, evergreen
  - organ: leaf
    de: Scheiden weißlich mit zwei schwarzen Binden
    en: Sheaths whitish with two black bands
morphology:
  de: >-
    Die steifen, dunkelgrünen Stängel sind unverzweigt, etwa fünf Millimeter dick und überwintern.
    Ihre Rippen fühlen sich durch Kieselhöcker rau an. Die eng anliegenden, hellen Scheiden tragen
    oben und unten einen schwarzen Ring; ihre Zähne fallen früh ab und hinterlassen einen gekerbten
    Rand. Die Sporenähre endet in einem Spitzchen.
  en: >-
    The stiff, dark green stems are unbranched, about five millimetres thick and last through
    the winter. Silica knobs make their ribs feel rough. The tight, pale sheaths have a black
    ring at top and bottom; their teeth drop early, leaving a scalloped rim. The cone ends in
    a small point.
facts:
  de: >-
    Tischler und Instrumentenbauer benutzten die Stängel als feines Schleifpapier. In Auen- und
    Hangwäldern zeigt er ziehendes Grundwasser an und fällt im kahlen Winterwald als grünes Dickicht
    auf.
  en: >-
    Joiners and instrument makers used the stems as fine sandpaper. In riverside and hillside
    woods it indicates moving groundwater, and in the bare winter forest it stands out as a green
    thicket.
traits:
  plant_group: [horsetail]
  growth_form: [upright]
  leaf_arrangement: [whorled]
  leaf_persistence: [evergreen]
  horsetail_branches: [none]
  horsetail_cone: [green_shoot]
  habitat: [forest]
  altitude: [colline, montane]
  soil_moisture: [damp]
  soil_reaction: [calcareous, neutral]
  light: [half_shade, shade]
