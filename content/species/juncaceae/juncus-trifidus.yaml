id: 389
scientific_name: Juncus trifidus
author: L.
synonyms: [Oreojuncus trifidus]
common_names:
  de: Dreiblatt-Binse
  de_ch: Dreiblatt-Binse
  en: Three-leaved Rush
levels: [L3]
height_cm: [8, 25]
flowering_months: [7, 8]
red_list:
  ch: LC
  de: '1'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Meist drei lange, fadenförmige Blätter an der Stängelspitze
    en: Usually three long, thread-like leaves at the stem tip
  - organ: flower
    de: Nur ein bis vier dunkelbraune Blüten
    en: Only one to four dark brown flowers
morphology:
  de: >-
    Dichte Rasen aus fadendünnen, steifen Stängeln, die reihenweise dem Rhizom entspringen. Die
    gelbbraunen Grundscheiden haben höchstens eine kurze Borste als Spreite; die Öhrchen sind
    tief zerschlitzt. Ganz oben stehen zwei bis drei haarfeine Blätter, welche die wenigen kastanienbraunen
    Blüten in ihren Achseln weit überragen.
  en: >-
    Dense swards of stiff, thread-thin stems that rise in rows from the rhizome. The yellow-brown
    basal sheaths have at most a short bristle for a blade, and the auricles are deeply fringed.
    At the very top stand two or three hair-fine leaves that far exceed the few chestnut flowers
    in their axils.
facts:
  de: >-
    Anders als die meisten Binsen lebt sie trocken, auf windigen Silikatgraten und in Felsspalten.
    Schon im August färbt sie sich fuchsrot. Trifidus, dreispaltig, beschreibt die scheinbar geteilte
    Stängelspitze.
  en: >-
    Unlike most rushes it lives in dry places, on windy siliceous ridges and in rock crevices.
    As early as August it turns fox-red. Trifidus, three-cleft, describes the apparently divided
    stem tip.
traits:
  plant_group: [rush]
  growth_form: [tuft]
  graminoid_habit: [wiry_tuft]
  life_span: [perennial]
  runners: [none]
  flower_color: [brown]
  inflorescence_outline: [bunch]
  graminoid_inflorescence_posture: [upright]
  glume_color: [brown, blackish]
  rush_inflorescence: [few_flowered]
  leaf_arrangement: [alternate]
  leaf_shape: [thread]
  leaf_hairs: [hairless]
  leaf_color: [green]
  blade_form: [bristle]
  blade_width: [under_2_mm]
  stem_section: [round]
  fruit_type: [capsule]
  habitat: [alpine_grassland, rock]
  altitude: [subalpine, alpine]
  soil_moisture: [dry]
  soil_reaction: [acidic]
  light: [sun]
