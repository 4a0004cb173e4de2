id: 244
scientific_name: Draba verna
author: L.
synonyms: [Erophila verna]
common_names:
  de: Frühlings-Hungerblümchen
  de_ch: Frühlings-Hungerblümchen
  en: Common Whitlowgrass
levels: [BRONZE, SILVER]
height_cm: [2, 15]
flowering_months: [3, 5]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Vier tief gespaltene weiße Kronblätter
    en: Four deeply cleft white petals
  - organ: habit
    de: Winzige Rosette mit blattlosen, fädlichen Stängeln
    en: Tiny rosette with leafless, thread-like stems
morphology:
  de: >-
    Die oft nur münzgroße Rosette besteht aus lanzettlichen bis spateligen Blättchen mit Gabelhaaren.
    Ihr entspringen ein oder mehrere fadendünne, blattlose Stängel mit lockeren Trauben. Die vier
    weißen Kronblätter sind bis zur Mitte gespalten und wirken wie acht. Die flachen, elliptischen
    Schötchen hinterlassen eine silbrige Scheidewand.
  en: >-
    The rosette, often no bigger than a coin, consists of small lanceolate to spoon-shaped leaves
    with forked hairs. One or more thread-thin, leafless stems with loose racemes spring from
    it. The four white petals are cleft to the middle and look like eight. The flat, elliptic
    fruits leave behind a silvery partition.
facts:
  de: >-
    Es wächst auf «Hungerböden», wo kaum etwas anderes gedeiht, und überzieht Kiesplätze im März
    wie Reif. Schon im Mai ist es abgestorben. Selbstbestäubung hat viele Kleinsippen hervorgebracht.
  en: >-
    It grows on hungry soils where little else thrives, and in March covers gravel like hoar frost.
    By May it is already dead. Self-pollination has produced a host of minor forms.
traits:
  plant_group: [herb]
  growth_form: [rosette]
  life_span: [annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [cross]
  petal_count: [four]
  flower_size: [under_5_mm]
  inflorescence: [raceme]
  inflorescence_outline: [bunch]
  inflorescence_size: [under_3_cm, 3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [6_to_20]
  flower_orientation: [upright]
  petal_fusion: [free]
  petal_tip: [deeply_split]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [six]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal]
  leaf_shape: [lanceolate, obovate]
  leaf_division: [simple]
  foliage_type: [tiny]
  leaf_margin: [entire, toothed]
  leaf_length: [under_2_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [rough]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless, spreading]
  stem_branching: [unbranched]
  stem_leafiness: [leafless]
  fruit_type: [silicle]
  fruit_shape: [flat, egg]
  fruit_appendage: [none]
  habitat: [ruderal, dry_grassland, arable]
  altitude: [colline, montane]
  soil_moisture: [dry]
  soil_reaction: [neutral]
  light: [sun]
