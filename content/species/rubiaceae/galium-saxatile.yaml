id: 310
scientific_name: Galium saxatile
author: L.
synonyms: [Galium harcynicum]
common_names:
  de: Harzer Labkraut
  de_ch: Felsen-Labkraut
  en: Heath Bedstraw
levels: [SILVER]
height_cm: [5, 25]
flowering_months: [6, 8]
red_list:
  ch: EN
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: habit
    de: Flache Matten mit vielen nicht blühenden Trieben
    en: Flat mats with many non-flowering shoots
  - organ: leaf
    de: Blätter meist zu sechst, kurz, Randbörstchen nach vorn gerichtet
    en: Leaves usually in sixes, short, edge bristles pointing forwards
morphology:
  de: >-
    Die glatten, kahlen, vierkantigen Stängel liegen nieder; nur die Blütentriebe steigen auf.
    Die stachelspitzigen Blätter sind 4–10 mm lang, unten verkehrt eiförmig, weiter oben schmaler.
    Reinweiße, etwa 3 mm breite Blüten stehen in kurzen, seitlich gedrängten Rispen. Die Früchte
    sind dicht mit spitzen Wärzchen besetzt.
  en: >-
    The smooth, hairless, square stems lie flat; only the flowering shoots ascend. The bristle-tipped
    leaves are 4–10 mm long, obovate below and narrower higher up. Pure white flowers about 3
    mm wide stand in short panicles with compact side branches. The fruits are densely covered
    in pointed warts.
facts:
  de: >-
    Der strenge Kalkmeider kennzeichnet Borstgrasrasen, Heiden und lichte Nadelwälder regenreicher
    Mittelgebirge wie Harz und Schwarzwald; in der Schweiz ist er selten. Trotz saxatile, felsbewohnend,
    wächst er meist auf saurem Humus.
  en: >-
    Strictly avoiding lime, it is typical of mat-grass swards, heaths and open conifer woods in
    rainy uplands such as the Harz and Black Forest; in Switzerland it is rare. Despite saxatile,
    rock-dwelling, it mostly grows on acid humus.
traits:
  plant_group: [herb]
  growth_form: [creeping, ascending]
  life_span: [perennial]
  underground_organ: [fibrous]
  runners: [above_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [cross]
  petal_count: [four]
  flower_size: [under_5_mm]
  inflorescence: [panicle]
  inflorescence_outline: [spray]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [upright]
  petal_fusion: [fused]
  petal_tip: [pointed]
  flower_markings: [plain]
  spur: [none]
  calyx: [absent]
  stamen_count: [four]
  style_count: [two]
  ovary_position: [inferior]
  flower_sex: [bisexual]
  leaf_arrangement: [whorled]
  leaf_shape: [obovate, lanceolate]
  leaf_division: [simple]
  foliage_type: [tiny]
  leaf_margin: [entire]
  leaf_length: [under_2_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [hairless, ciliate]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [leaf_like]
  stem_section: [square]
  stem_hairs: [hairless]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [split_fruit]
  fruit_shape: [round]
  fruit_appendage: [none]
  habitat: [heath, forest]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [acidic]
  light: [sun, half_shade]
