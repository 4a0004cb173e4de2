id: 665
scientific_name: Saxifraga oppositifolia
author: L.
synonyms: []
common_names:
  de: Gegenblättriger Steinbrech
  de_ch: Gegenblättriger Steinbrech
  en: Purple Saxifrage
levels: [L3]
height_cm: [2, 5]
flowering_months: [5, 7]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Blüten purpurrosa, einzeln, fast sitzend
    en: Flowers rose-purple, solitary, almost stalkless
  - organ: leaf
    de: Blätter winzig, gegenständig, dicht in vier Reihen
    en: Leaves tiny, opposite, packed in four rows
morphology:
  de: >-
    Die kriechenden, reich verzweigten Triebe bilden flache Matten. Ihre dicklichen, dunkel blaugrünen
    Blättchen stehen kreuzgegenständig in vier Zeilen, sind am Rand bewimpert und tragen an der
    Spitze meist ein Kalkgrübchen. An den Triebenden sitzen einzelne weinrote, im Verblühen violette
    Blüten mit zehn Staubblättern und graublauen Staubbeuteln.
  en: >-
    Creeping, much-branched shoots form flat mats. Their thickish, dark blue-green leaves are
    arranged in opposite pairs making four rows; they are fringed and usually have one lime pit
    at the tip. Single wine-red flowers, turning violet with age, sit at the shoot tips and have
    ten stamens with grey-blue anthers.
facts:
  de: >-
    Am Dom im Wallis wächst er auf 4505 Metern, dem höchsten bekannten Fundort einer Blütenpflanze
    in den Alpen. Auch in Nordgrönland gehört er zu den letzten Vorposten des Pflanzenlebens.
  en: >-
    On the Dom in Valais it grows at 4,505 metres, the highest known site of any flowering plant
    in the Alps. In northern Greenland, too, it is one of the last outposts of plant life.
traits:
  plant_group: [herb]
  growth_form: [cushion, creeping]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [pink, purple]
  flower_shape: [star]
  flower_shade: [bright]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_symmetry: [radial]
  flower_count: [one]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [seven_to_twelve]
  style_count: [two]
  flower_sex: [bisexual]
  leaf_arrangement: [opposite]
  leaf_shape: [obovate, elliptic]
  leaf_division: [simple]
  foliage_type: [tiny]
  leaf_margin: [entire]
  leaf_length: [under_2_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [ciliate]
  leaf_color: [blue_green, green]
  leaf_underside: [green]
  leaf_texture: [fleshy]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [beak]
  habitat: [scree, rock]
  altitude: [alpine]
  soil_moisture: [fresh]
  soil_reaction: [calcareous, neutral]
  light: [sun]
